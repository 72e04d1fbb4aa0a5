export { Viewer as default } from '@/templates/Viewer';
