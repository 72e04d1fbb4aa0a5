export { RailTabs as default } from '@/templates/RailTabs';
