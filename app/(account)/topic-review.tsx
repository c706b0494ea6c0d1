export { TopicReviewScreen as default } from '@/components/review-desk/TopicReviewScreen';
