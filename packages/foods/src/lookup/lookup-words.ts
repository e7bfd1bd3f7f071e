import type { Language } from '@carb-diary/core/text/language';
import type { Caution, LookupFailure, ProductSource } from './product';

export const SOURCE_NAMES: Record<ProductSource, string> = {
  openfoodfacts: 'Open Food Facts',
  upcitemdb: 'UPCitemdb',
};

interface LookupWords {
  failure: Record<LookupFailure, string>;
  caution: Record<Caution, string>;
  credit: Record<ProductSource, string>;
}

/** Shared by the app and the command. */
export const LOOKUP_WORDS: Record<Language, LookupWords> = {
  en: {
    failure: {
      notFound: 'No product was found for this barcode.',
      rateLimited: 'The lookup service has had too many requests for now.',
      timeout: 'The lookup service took too long to answer.',
      offline: 'Looking up a product needs a connection.',
      unreachable: 'The lookup service is out of reach.',
      badReply: 'The lookup service is not working at the moment.',
    },
    caution: {
      fibreUncertain:
        'This may be a North American label: it is not certain whether its carbohydrate includes fibre.',
      stateUncertain:
        'The pack speaks of a cooked, uncooked or drained weight, and the figures may be for either.',
      unitUncertain: 'The figures may be per 100 g or per 100 ml: see which the pack says.',
      preparedOnly: 'The only figures found are for the prepared product, so they were left out.',
      implausible: 'Some figures found cannot be right, so they were left out.',
      nutrientsUnavailable: 'Open Food Facts, which has the nutrients, did not answer.',
    },
    credit: {
      openfoodfacts:
        'Data from Open Food Facts contributors (openfoodfacts.org), under the Open Database License.',
      upcitemdb: 'Name from UPCitemdb (upcitemdb.com).',
    },
  },
  fr: {
    failure: {
      notFound: 'Aucun produit trouvé pour ce code-barres.',
      rateLimited: 'Le service de recherche a reçu trop de demandes pour le moment.',
      timeout: 'Le service de recherche a mis trop de temps à répondre.',
      offline: 'La recherche d’un produit nécessite une connexion.',
      unreachable: 'Le service de recherche est injoignable.',
      badReply: 'Le service de recherche ne fonctionne pas pour le moment.',
    },
    caution: {
      fibreUncertain:
        'L’étiquette est peut-être nord-américaine\u00a0: on ne sait pas si ses glucides comprennent les fibres.',
      stateUncertain:
        'L’emballage mentionne un poids cuit, cru ou égoutté, et on ne sait pas auquel les valeurs se rapportent.',
      unitUncertain:
        'Les valeurs sont peut-être pour 100\u00a0ml et non pour 100\u00a0g\u00a0: vérifiez sur l’emballage.',
      preparedOnly:
        'Les seules valeurs trouvées concernent le produit préparé\u00a0: elles ont été écartées.',
      implausible: 'Certaines valeurs trouvées sont impossibles\u00a0: elles ont été écartées.',
      nutrientsUnavailable: 'Open Food Facts, qui fournit les nutriments, n’a pas répondu.',
    },
    credit: {
      openfoodfacts: 'Données des contributeurs d’Open Food Facts (openfoodfacts.org), sous licence ODbL.',
      upcitemdb: 'Nom fourni par UPCitemdb (upcitemdb.com).',
    },
  },
};
