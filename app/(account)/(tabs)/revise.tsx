export { ReviseScreen as default } from '@/components/revise/ReviseScreen';
