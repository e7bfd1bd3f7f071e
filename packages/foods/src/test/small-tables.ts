// Laid out as the published tables are, with foods and figures made up for the tests.

const rows = (text: string): string[][] =>
  text
    .trim()
    .split('\n')
    .map((line) => line.trim().split('|'));

export const SMALL_COFID = {
  proximates: rows(`
    Food Code|Food Name|Group|Main data references|Protein (g)|Fat (g)|Carbohydrate (g)|Energy (kcal) (kcal)|Starch (g)|Total sugars (g)|Glucose (g)|Fructose (g)|NSP (g)|AOAC fibre (g)
    ||||PROT|FAT|CHO|KCALS|STAR|TOTSUG|GLUC|FRUCT|ENGFIB|AOACFIB
    ||||Protein|Fat|Carbohydrate|kcal|Starch|Total sugars|Glucose|Fructose|NSP|AOAC fibre
    99-001|Trial sugar|SC||Tr|0|105|394|0|105|0|0|0|0
    99-002|Trial bun|AN||8|5|59.5|300|44|15.5|3|2|1.5|2.5
    99-003|Trial flour|AA||9|1|77|350|N|N|||3|N
    99-004|Trial syrup|SC||0|0|63|240|N|N||||
    99-005|Trial liqueur|QI||0|0|23.1|220|0|23.1|0|0|0|0
    99-006|Trial nuts, weighed with shells|GA||8|20|2.1|220|0|2.1|0|0|3|4
    99-007|Trial nuts, kernel only, roasted and salted|GA||20|50|6.3|600|0|6.3|0|0|6|8
    99-008|Trial herb|H||3|1|N|N|N|N||||
    13-669|Trial aubergine|DG||2|4|4.2|60|0|4.2|0|0|2|2
    13-669|Watercress, raw|DG||2|0|Tr|10|Tr|Tr|Tr|Tr|1|1`),
  inorganics: rows(`
    |Food Name|Group|Main data references|Sodium (mg)
    ||||NA
    13-669|Trial aubergine|DG||400
    13-669|Watercress, raw|DG||40`),
  factors: rows(`
    Food Code|Food Name|Group|Main data references|Edible proportion|Specific gravity
    99-005|Trial liqueur|QI||1.00|1.10`),
};

export const SMALL_FNDDS = {
  nutrients: rows(`
    FNDDS Nutrient Values 2021-2023
    Food code|Main food description|WWEIA Category number|Energy (kcal)|Carbohydrate (g)|Sugars, total (g)|Fiber, total dietary (g)|Sodium (mg)
    99000001|Zorblat, red|4002|130|30|1|2|200
    99000002|Zorblat, NFS|4002|130|28|1|2|200
    99000003|Trial fizz|7202|40|10|10|0|4
    99000004|Trial nothing|9999|||||`),
  portions: rows(`
    Portions and Weights 2021-2023
    Food code|Main food description|Portion description|Portion weight (g)
    99000001|Zorblat, red|1/2 zorblat|45
    99000001|Zorblat, red|Quantity not specified|0
    99000002|Zorblat, NFS|1 cup, dry, yields|570
    99000002|Zorblat, NFS|1 cup, cooked|160
    99000002|Zorblat, NFS|Guideline amount per sandwich|20
    99000002|Zorblat, NFS|Quantity not specified|120
    99000003|Trial fizz|1 fl oz (with ice)|27
    99000003|Trial fizz|1 fl oz (no ice)|31
    99000003|Trial fizz|1 large drink|700
    99000003|Trial fizz|1 can (12 fl oz)|372
    99000003|Trial fizz|Quantity not specified|372`),
};
