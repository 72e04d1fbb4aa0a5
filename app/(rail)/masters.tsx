export { Masters as default } from '@/templates/Masters';
