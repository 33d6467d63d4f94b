import type { Card } from './card';

export const westernEurope: Card[] = [
  {
    tag: 'en',
    name: 'English',
    opening: 'For medical reasons, I cannot eat gluten (coeliac diet).',
    grains:
      'Gluten is in wheat, barley, rye and spelt, and in all that is made from them: flour, bread, pasta, semolina and couscous.',
    oats: {
      strict: 'I cannot eat oats either.',
      standard: 'I can eat oats only if they are labelled gluten-free.',
    },
    hiddenSources:
      'Gluten also hides in soy sauce, stock cubes, gravy, thickened sauces, sausages, breadcrumbs, batter, malt and beer.',
    crossContact:
      'Even a crumb makes me ill. Please use clean utensils, pans and surfaces, and fresh oil and cooking water. Nothing from a shared fryer.',
    question: 'Which dishes can you make for me? Please ask the cook, and tell me if you are not sure. Thank you!',
  },
  {
    tag: 'fr',
    name: 'Français',
    opening: 'Pour des raisons médicales, je ne peux pas manger de gluten (régime cœliaque).',
    grains:
      'Il y a du gluten dans le blé, l’orge, le seigle et l’épeautre, et dans tous leurs dérivés : farine, pain, pâtes, semoule et couscous.',
    oats: {
      strict: 'Je ne peux pas non plus manger d’avoine.',
      standard: 'Je ne peux manger de l’avoine que si elle est étiquetée sans gluten.',
    },
    hiddenSources:
      'Le gluten se cache aussi dans la sauce soja, les cubes de bouillon, les sauces liées (roux, béchamel), les viandes et poissons farinés, la chapelure, la pâte à frire, le malt et la bière.',
    crossContact:
      'Même une miette me rend malade. Merci d’utiliser des ustensiles, des poêles et un plan de travail propres, et de changer l’huile et l’eau de cuisson. Rien qui sorte d’une friteuse commune.',
    question:
      'Quels plats pouvez-vous me préparer ? Pourriez-vous demander en cuisine, et me prévenir en cas de doute ? Merci !',
  },
  {
    tag: 'de',
    name: 'Deutsch',
    opening: 'Aus medizinischen Gründen darf ich kein Gluten essen (Zöliakie-Diät).',
    grains:
      'Gluten ist in Weizen, Gerste, Roggen und Dinkel und in allem, was daraus gemacht wird: Mehl, Brot, Nudeln, Grieß und Couscous.',
    oats: {
      strict: 'Auch Hafer darf ich nicht essen.',
      standard: 'Hafer darf ich nur essen, wenn er als glutenfrei gekennzeichnet ist.',
    },
    hiddenSources:
      'Gluten steckt auch in Sojasoße, Brühwürfeln, Mehlschwitze, Knödeln, Frikadellen, Panade, Backteig, Malz und Bier.',
    crossContact:
      'Schon ein Krümel macht mich krank. Bitte verwenden Sie saubere Utensilien, Pfannen und Arbeitsflächen sowie frisches Öl und Kochwasser. Nichts aus einer gemeinsam genutzten Fritteuse.',
    question:
      'Welche Gerichte können Sie für mich zubereiten? Bitte fragen Sie in der Küche nach und sagen Sie mir, wenn Sie unsicher sind. Vielen Dank!',
  },
  {
    tag: 'es',
    name: 'Español',
    opening: 'Por motivos médicos, no puedo comer gluten (dieta para celíacos).',
    grains:
      'Hay gluten en el trigo, la cebada, el centeno y la espelta, y en todo lo que se hace con ellos: harina, pan, pasta, sémola y cuscús.',
    oats: {
      strict: 'Tampoco puedo comer avena.',
      standard: 'Solo puedo comer avena si está etiquetada sin gluten.',
    },
    hiddenSources:
      'También hay gluten en la salsa de soja, las pastillas de caldo, las salsas con harina, las croquetas, algunos embutidos, el pan rallado, los rebozados, la malta y la cerveza.',
    crossContact:
      'Incluso una miga me hace daño. Por favor, use utensilios, sartenes y superficies limpios, y aceite y agua de cocción nuevos. Nada de una freidora compartida.',
    question: '¿Qué platos me pueden preparar? Por favor, pregunte en la cocina y avíseme si hay dudas. ¡Gracias!',
  },
  {
    tag: 'it',
    name: 'Italiano',
    opening: 'Per motivi di salute non posso mangiare glutine (dieta per celiaci).',
    grains:
      'Il glutine è nel grano, nell’orzo, nella segale e nel farro, e in tutti i loro derivati: farina, pane, pasta, semola e cuscus.',
    oats: {
      strict: 'Non posso mangiare nemmeno l’avena.',
      standard: 'Posso mangiare l’avena solo se l’etichetta dice senza glutine.',
    },
    hiddenSources:
      'Il glutine si nasconde anche in salsa di soia, dadi da brodo, besciamella, carne e pesce infarinati, gnocchi, polpette, pangrattato, pastella, malto e birra.',
    crossContact:
      'Anche una briciola mi fa stare male. Per favore, usate utensili, pentole e superfici puliti, e olio e acqua di cottura nuovi. Niente fritti in olio usato per altri cibi.',
    question: 'Quali piatti potete prepararmi? Per favore, chiedete in cucina e ditemi se avete dubbi. Grazie!',
  },
  {
    tag: 'pt',
    name: 'Português',
    opening: 'Por razões médicas, não posso comer glúten (dieta para celíacos).',
    grains:
      'Há glúten no trigo, na cevada, no centeio e na espelta, e em tudo o que é feito com eles: farinha, pão, massa, sêmola e cuscuz.',
    oats: {
      strict: 'Também não posso comer aveia.',
      standard: 'Só posso comer aveia se o rótulo disser sem glúten.',
    },
    hiddenSources:
      'Também há glúten no molho de soja, nos cubos de caldo, nos molhos engrossados, em alguns enchidos (embutidos), no pão ralado, nos empanados, no malte e na cerveja.',
    crossContact:
      'Até uma migalha me faz mal. Por favor, use utensílios, panelas e superfícies limpos, e óleo e água novos para cozinhar. Nada frito no mesmo óleo de outros alimentos.',
    question:
      'Que pratos podem preparar para mim? Por favor, pergunte na cozinha e avise-me se houver dúvidas. Agradeço muito!',
  },
  {
    tag: 'nl',
    name: 'Nederlands',
    opening: 'Om medische redenen mag ik geen gluten eten (coeliakiedieet).',
    grains:
      'Gluten zit in tarwe, gerst, rogge en spelt, en in alles wat daarvan gemaakt is: bloem, brood, pasta, griesmeel en couscous.',
    oats: {
      strict: 'Ik mag ook geen haver eten.',
      standard: 'Haver mag ik alleen eten als er glutenvrij op het etiket staat.',
    },
    hiddenSources:
      'Gluten zit ook in sojasaus, ketjap, bouillonblokjes, gebonden sauzen, kroketten, gehaktballen, paneermeel, beslag, mout en bier.',
    crossContact:
      'Van één kruimel word ik al ziek. Gebruik alstublieft schoon keukengerei, schone pannen en werkbladen, en verse olie en vers kookwater. Niets uit een gedeelde frituur.',
    question:
      'Welke gerechten kunt u voor mij maken? Vraag het alstublieft aan de kok, en zeg het gerust als u twijfelt. Dank u wel!',
  },
  {
    tag: 'ca',
    name: 'Català',
    opening: 'Per motius mèdics, no puc menjar gluten (dieta per a celíacs).',
    grains:
      'Hi ha gluten al blat, l’ordi, el sègol i l’espelta, i a tot el que se’n fa: farina, pa, pasta, sèmola i cuscús.',
    oats: {
      strict: 'Tampoc no puc menjar civada.',
      standard: 'Només puc menjar civada si està etiquetada sense gluten.',
    },
    hiddenSources:
      'També hi ha gluten a la salsa de soja, les pastilles de brou, les salses amb farina o picada, les croquetes, el pa ratllat, els arrebossats, el malt i la cervesa.',
    crossContact:
      'Fins i tot una engruna em fa mal. Si us plau, feu servir estris, paelles i superfícies nets, i oli i aigua de cocció nous. Res d’una fregidora compartida.',
    question:
      'Quins plats em podeu preparar? Si us plau, pregunteu-ho a la cuina i aviseu-me si teniu dubtes. Gràcies!',
  },
];
