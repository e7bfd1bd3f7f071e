import type { RecipeFormProblem } from '@carb-diary/core/forms/recipe-form';
import { LIMITS } from '@carb-diary/core/records/limits';
import { defineStrings } from '@/i18n/strings';

export const recipeStrings = defineStrings({
  en: {
    newTitle: 'New recipe',
    editTitle: 'Edit recipe',
    diaryUnchanged: 'Meals already saved keep their figures.',
    name: 'Name',
    ingredients: 'Ingredients',
    addIngredient: 'Add an ingredient',
    line: 'Type or paste the ingredients',
    unsettled: 'Accept, settle or remove the marked ingredients first.',
    remove: (name: string) => `Remove ${name}`,
    removed: (name: string) => `${name} removed`,
    makes: 'It makes',
    makesHelp:
      'Give one or both. Weigh the finished dish without its pan: cooking changes the weight, not the carbohydrate.',
    weight: 'Cooked weight',
    servings: 'Servings',
    wholeDish: ['of carbs', 'in all'],
    perServing: (carbs: string) => `${carbs} per serving`,
    per100: (carbs: string) => `${carbs} per 100\u00a0g`,
    problems: {
      noIngredients: 'Add at least one ingredient.',
      tooManyIngredients: `A recipe has at most ${LIMITS.itemsPerMeal} ingredients.`,
      noYield: 'Give the weight or the servings',
      lighterThanCarbs: 'Less than the carbohydrate in it',
    } satisfies Record<RecipeFormProblem, string>,
  },
  fr: {
    newTitle: 'Nouvelle recette',
    editTitle: 'Modifier la recette',
    diaryUnchanged: 'Les repas déjà enregistrés gardent leurs valeurs.',
    name: 'Nom',
    ingredients: 'Ingrédients',
    addIngredient: 'Ajouter un ingrédient',
    line: 'Écrire ou coller les ingrédients',
    unsettled: 'Validez, précisez ou retirez d’abord les ingrédients signalés.',
    remove: (name) => `Retirer ${name}`,
    removed: (name) => `Ingrédient retiré\u00a0: ${name}`,
    makes: 'Quantité obtenue',
    makesHelp:
      'Indiquez l’un ou les deux. Pesez le plat fini sans son récipient\u00a0: la cuisson change le poids, pas les glucides.',
    weight: 'Poids cuit',
    servings: 'Portions',
    wholeDish: ['de glucides', 'au total'],
    perServing: (carbs) => `${carbs} par portion`,
    per100: (carbs) => `${carbs} pour 100\u00a0g`,
    problems: {
      noIngredients: 'Ajoutez au moins un ingrédient.',
      tooManyIngredients: `Une recette compte ${LIMITS.itemsPerMeal} ingrédients au plus.`,
      noYield: 'Indiquez le poids ou les portions',
      lighterThanCarbs: 'Moins que les glucides du plat',
    },
  },
});
