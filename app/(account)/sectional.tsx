export { SectionalScreen as default } from '@/components/tests/SectionalScreen';
