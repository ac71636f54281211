/** How postings and wallets spell each certification that a job can ask for, as patterns. */
export const CERTIFICATION_ALIASES = {
  BLS: 'bls|bcls|cpr|basic (?:cardiac )?life (?:support|saving)|cardio[- ]?pulmonary resuscitation',
  ACLS: 'acls|advanced? (?:cardiac |cardio ?vascular )?life (?:support|su?pt)',
  PALS: 'pals|pediatric (?:adv(?:anced?)? )?(?:cardiac )?life (?:support|su?pt)',
  NRP: 'nrp|nals|neonatal resuscitat(?:ion|e)|neonatal advanced life support',
  NIHSS: String.raw`nihss?|nih\)? stroke|stroke scale|nih cert\w*`,
  TNCC: 'tncc|trauma nurs(?:e|ing) core',
  ENPC: 'enpc|emergency nurs(?:e|ing) pediatric',
  CCRN: 'ccrn|certified critical care (?:registered )?nurse',
  PCCN: 'pccn|progressive care certified nurse',
  CEN: 'cen|certified emergency nurse',
  CPEN: 'cpen|certified pediatric emergency nurse',
  TCRN: 'tcrn|trauma certified registered nurse',
  CNOR: 'cnor|certified (?:perioperative|operating room) nurse',
};
