export { BuildAll as default } from '@/templates/BuildAll';
