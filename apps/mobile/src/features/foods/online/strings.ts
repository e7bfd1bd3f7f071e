import { defineStrings } from '@/i18n/strings';

export const onlineStrings = defineStrings({
  en: {
    title: 'Products online',
    field: 'Product or brand',
    search: 'Search',
    help: 'The words that you search for are sent to Open Food Facts.',
    nothing: 'No product found',
    nothingHelp: 'Try fewer words, or copy the figures from its label.',
    failed: 'The search did not work',
    limited: 'Try again in a minute.',
    typeLabel: 'Type the label instead',
  },
  fr: {
    title: 'Produits en ligne',
    field: 'Produit ou marque',
    search: 'Rechercher',
    help: 'Les mots recherchés sont envoyés à Open Food Facts.',
    nothing: 'Aucun produit trouvé',
    nothingHelp: 'Essayez avec moins de mots, ou recopiez les valeurs de son étiquette.',
    failed: 'La recherche n’a pas abouti',
    limited: 'Réessayez dans une minute.',
    typeLabel: 'Saisir l’étiquette',
  },
});
