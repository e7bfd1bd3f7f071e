// One module, so that the web build loads the reader as one file.
export { typedName, typedQuantity } from '@carb-diary/foods/meal-line/part-text';
export { readMealLine } from '@carb-diary/foods/meal-line/read-line';
