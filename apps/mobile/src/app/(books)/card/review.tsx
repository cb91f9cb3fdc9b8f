export { ReviewCardScreen as default } from '../../../features/card/review-card-screen';
