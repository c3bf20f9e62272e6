export { NewMealPlanScreen as default } from '../../ui/meals/new-meal-plan-screen';
