/** Laid out as the 2025 edition, with figures made up for the tests. 13039 and 25405 are twins of everyday foods. */
export const SMALL_CIQUAL = [
  [
    'alim_grp_code',
    'alim_ssgrp_code',
    'alim_code',
    'alim_nom_fr',
    'Energie,\nRèglement\nUE N°\n1169\n2011 (kJ\n100 g)',
    'Energie,\nRèglement\nUE N°\n1169\n2011 (kcal\n100 g)',
    'Glucides\n(g\n100 g)',
    'Sucres\n(g\n100 g)',
    'Fibres\nalimentaires\n(g\n100 g)',
    'Polyols\ntotaux\n(g\n100 g)',
    'Sel\nchlorure\nde\nsodium\n(g\n100 g)',
    'Facteur\nde\nJones',
  ],
  ['02', '0204', '13039', 'Pomme d’essai, crue', '209', '50', '11,1', '9,9', '2', '<\n0,5', 'traces', '6.25'],
  ['01', '0104', '25405', 'Quiche d’essai', '1255', '300', '22,2', '2', '-', '-', '1,1', '6.25'],
  ['07', '0709', '99001', 'Crêpe zorblat', '1046', '250', '44,4', '12', '1', '0', '0,5', '6.25'],
  ['10', '1007', '99002', 'Algue d’essai', '-', '-', '-', '-', '30', '-', '-', '6.25'],
];
