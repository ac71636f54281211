import type { Profession } from '../professions';
import type { AliasTable } from './alias-table';

export const PROFESSION_ALIASES: AliasTable<Profession> = {
  names: {
    rn: `rn, rns, r n, registered nurse, registered nurses, register nurse, rncm, rnfa,
      registered professional nurse`,
    lpn: `lpn, lpns, lvn, lvns, l p n, l v n, practical nurse, practical nurses, practical nursing,
      vocational nurse, vocational nurses, licensed practical nurse, licensed vocational nurse,
      licensed practical, licensed vocational, nurse practical, licensed practice nurse,
      license practical nurse, license vocational nurse`,
    nursing_assistant: `cna, cnas, stna, lna, nursing assistant, nursing asst, nurse assistant, nurse aide,
      nurses aide, nursing aide, nurse aid, certified nursing assistant`,
    nurse_practitioner: `np, aprn, arnp, crnp, fnp, agpcnp, agacnp, acnp, pmhnp, pnp, nnp, whnp,
      enp, nurse practitioner, nurse practitioners, registered nurse practitioner,
      advanced practice nurse, advanced practice rn, advanced practice registered nurse`,
    nurse_anesthetist: `crna, crnas, nurse anesthetist, nurse anesthetists, nurse anesthesiologist,
      registered nurse anesthetist, rn anesthetist, certified registered nurse anesthetist`,
    nurse_midwife: 'cnm, midwife, nurse midwife, certified nurse midwife, registered nurse midwife',
    physician_assistant: 'pa c, physician assistant, physicians assistant, physician associate',
    physician: `psychiatrist, pediatrician, anesthesiologist, cardiologist, radiologist,
      neurologist, oncologist, dermatologist, internist, obstetrician`,
    physical_therapist: 'physical therapist, physiotherapist, dpt',
    occupational_therapist: 'occupational therapist, otr',
    speech_therapist: 'slp, speech therapist, speech pathologist, speech language pathologist',
    physical_therapist_assistant: `pta, pt assistant, physical therapist assistant,
      physical therapy assistant`,
    occupational_therapy_assistant: `cota, ota, ot assistant, occupational therapist assistant,
      occupational therapy assistant`,
    respiratory_therapist: 'respiratory therapist, respiratory care practitioner',
    imaging_tech: `radiographer, mammographer, radiation therapist, ${techs(`imaging, rad,
      radiology, radiologic, radiological, x ray, xray, ct, cat scan, mri, mr, mammography, mammo,
      ir, cath lab, nuclear medicine, nuc med, pet, dexa`)}`,
    sonographer: `sonographer, echocardiographer, ultrasonographer, rdms, rdcs, rvt,
      ${techs('ultrasound, echo, vascular, sonography')}`,
    surgical_tech: `csfa, ${techs('surgical, surg, scrub, or, operating room, cvor, ob')}`,
    lab_professional: `mls, mlt, lab professional, lab scientist, laboratory scientist,
      medical technologist, phlebotomist, histotechnologist, histotechnician, cytotechnologist,
      ${techs('lab, laboratory, histology, blood bank')}`,
    medical_assistant: 'medical assistant, cma, rma, ccma',
    pharmacist:
      'pharmacist, pharmacists, rph, pharmd, pharmacy resident, clinical pharmacy specialist',
    pharmacy_tech: `cpht, ${techs('pharmacy, pharm, pharmacist')}`,
    social_worker: 'social worker, lcsw, lmsw, licsw, msw',
    counselor: `lpc, lpcc, lmhc, lmft, professional counselor, mental health counselor,
      family therapist, mental health therapist, behavioral health therapist, psychotherapist`,
    psychologist: 'psychologist, neuropsychologist, psyd',
  },
  // Earlier roles outrank later ones: a "PT Nurse" works part time, and a "Nurse, RRT" is on the
  // rapid response team.
  hints: {
    rn: `nurse, nurses, nurse assistant manager, director of nursing, director nursing, nursing director, nursing officer,
      nursing supervisor, supervisor nursing, supervisor of nursing, nursing manager,
      manager nursing, manager of nursing, nursing coordinator, nursing educator,
      nursing instructor, nursing faculty, nursing professional development,
      nursing house supervisor, nursing shift supervisor, nursing operations manager,
      nursing services supervisor, adon, cno, gn`,
    physician: 'physician, hospitalist, nocturnist, intensivist, surgeon, MD, DO',
    respiratory_therapist: 'rrt, crt, rcp, RT',
    pharmacist: 'pharmacy manager, pharmacy director, director of pharmacy',
    surgical_tech: 'cst',
    lab_professional: 'cls',
    counselor: 'counselor',
    physician_assistant: 'PA',
    medical_assistant: 'MA',
    occupational_therapist: 'OT',
    physical_therapist: 'PT',
  },
  falseFriends: `physician practice, physician office, physician group, physician services,
    physician liaison, financial counselor, admissions counselor, camp counselor, non rn,
    nurse call, pharmacist assistant, dental lab technician`,
};

/** A title with one of these is for someone who is still in training, or not a clinician. */
export const NOT_THE_ROLE = `extern, externs, externship, intern, interns, student, students,
  apprentice, apprenticeship, veterinary`;

/** With one of these, a role that the title only hints at is the one served, not the one hired. */
export const SUPPORT_WORK = `aide, technician, tech, recruiter, scheduler, secretary, clerk,
  receptionist, driver, administrative assistant, executive assistant`;

function techs(fields: string): string {
  return fields
    .split(',')
    .flatMap((field) => ['tech', 'technician', 'technologist'].map((word) => `${field} ${word}`))
    .join(',');
}
