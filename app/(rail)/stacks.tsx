export { Stacks as default } from '@/templates/Stacks';
