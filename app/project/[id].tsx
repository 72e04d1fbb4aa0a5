export { Project as default } from '@/templates/Project';
