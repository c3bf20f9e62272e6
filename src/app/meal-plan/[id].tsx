export { EditMealPlanScreen as default } from '../../ui/meals/edit-meal-plan-screen';
