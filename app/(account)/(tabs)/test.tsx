export { TestScreen as default } from '@/components/tests/TestScreen';
