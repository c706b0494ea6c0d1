export { PaperScreen as default } from '@/components/tests/PaperScreen';
