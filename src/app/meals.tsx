export { MealsScreen as default } from '../ui/meals/meals-screen';
