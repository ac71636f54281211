export { certificationsNamed as readCertifications } from '../catalog/find-certifications';
