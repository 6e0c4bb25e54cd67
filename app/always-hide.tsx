export { AlwaysHideScreen as default } from '@/components/settings/AlwaysHideScreen';
