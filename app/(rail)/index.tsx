export { Library as default } from '@/templates/Library';
