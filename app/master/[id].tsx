export { MasterDetail as default } from '@/templates/MasterDetail';
