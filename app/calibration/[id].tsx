export { CalibrationPreview as default } from '@/templates/CalibrationPreview';
