export { TopicScreen as default } from '@/components/reader/TopicScreen';
