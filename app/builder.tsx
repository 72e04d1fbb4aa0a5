export { MasterBuilder as default } from '@/templates/MasterBuilder';
