const SUPPORT = 'life (?:support|su?pt)';

/** How postings and wallets spell each certification that a job can ask for, as comma-separated patterns. */
export const CERTIFICATION_ALIASES = {
  BLS: `bls, bcls, cpr, basic (?:cardiac )?${SUPPORT}, basic life saving, cardio[- ]?pulmonary resuscitation`,
  ACLS: `acls, advanced? (?:cardiac |cardio ?vascular )?${SUPPORT}`,
  PALS: `pals, pediatric (?:adv(?:anced?)? )?(?:cardiac )?${SUPPORT}`,
  NRP: `nrp, nals, neonatal resuscitat(?:ion|e), neonatal advanced ${SUPPORT}`,
  NIHSS: 'nihss?, nih[)]? stroke, stroke scale, nih certifi[a-z]+',
  TNCC: 'tncc, trauma nurs(?:e|ing) core',
  ENPC: 'enpc, emergency nurs(?:e|ing) pediatric',
  CCRN: 'ccrn, certified critical care (?:registered )?nurse',
  PCCN: 'pccn, progressive care certified nurse',
  CEN: 'cen, certified emergency nurse',
  CPEN: 'cpen, certified pediatric emergency nurse',
  TCRN: 'tcrn, trauma certified registered nurse',
  CNOR: 'cnor, certified (?:perioperative|operating room) nurse',
};
