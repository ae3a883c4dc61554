import { Command } from 'commander';
import { writeStarterGuidebook } from '../init/writeStarterGuidebook';
import type { Words } from '../problem';
import type { Terminal } from '../terminal';

const ABOUT: Words = {
  de: 'Legt einen kleinen Tourenführer mit einer Beispieltour zum Ausfüllen an',
  en: 'Write a small guidebook with one example tour, to fill in',
};
const FOLDER: Words = { de: 'Ein neuer oder leerer Ordner', en: 'A new or empty folder' };

export const initCommand = (terminal: Terminal): Command =>
  new Command('init')
    .description(ABOUT[terminal.language])
    .argument('<folder>', FOLDER[terminal.language])
    .action(async (typed: string) => {
      const folder = terminal.pathOf(typed);
      await writeStarterGuidebook(folder, terminal.language);
      terminal.say({
        de: `Der Tourenführer ist in ${folder} angelegt. So geht es weiter:
1. Trage dein Gebiet in guidebook.json ein. Lawinenbericht und Notrufnummern der Vorlage gelten für Tirol.
2. Lege GPX-Dateien in den Ordner tracks und fülle parkings.csv und tours.csv aus.
3. Prüfe alles mit: npm run guide -- check "${typed}"`,
        en: `The guidebook is in ${folder}. Next:
1. Describe your region in guidebook.json. The template's avalanche bulletin and emergency numbers are Tyrol's.
2. Put GPX files in the folder tracks, and fill in parkings.csv and tours.csv.
3. Check it all with: npm run guide -- check "${typed}"`,
      });
    });
