import path from 'node:path';
import { normalizeHeadword } from '@mynah/shared';
import { daysInWeek } from 'date-fns/constants';
import { z } from 'zod';
import { loadCover } from './covers';
import { dayBodySchema, weekFileSchema } from './fileSchemas';
import { listYamlFiles } from './listFiles';
import { loadBody } from './loadBody';
import { readYamlFile, validateYamlFile, type YamlFile } from './readYamlFile';
import { registerId } from './registerId';
import type { ArticleDraft, LoadContext, WeekDraft } from './types';

const daysSchema = z.object({ days: z.array(z.unknown()) });
const outlineSchema = z.object({ days: z.array(dayBodySchema.pick({ day: true, keyPhrases: true })) });

interface LoadedWeeks {
  /** In file order. */
  weeks: WeekDraft[];
  articles: ArticleDraft[];
}

/** Returns a view of `file` whose problems are located in, and name, one day. */
function selectDay(file: YamlFile, index: number, day: number): YamlFile {
  return {
    ...file,
    reportProblem: (fieldPath, message) =>
      file.reportProblem(['days', index, ...fieldPath], `Day ${day}: ${message}`),
  };
}

/** Reports missing and duplicate days, and key phrases that do not repeat. */
function checkOutline(file: YamlFile): void {
  const days = outlineSchema.safeParse(file.data).data?.days;
  if (!days) return;
  const dayNumbers = days.map(({ day }) => day);
  for (let day = 1; day <= daysInWeek; day += 1) {
    if (!dayNumbers.includes(day)) file.reportProblem(['days'], `Day ${day} is missing`);
  }

  const listedPhrases = days.flatMap(({ keyPhrases }) => keyPhrases.map(normalizeHeadword));
  for (const [index, { day, keyPhrases }] of days.entries()) {
    const { reportProblem } = selectDay(file, index, day);
    if (dayNumbers.indexOf(day) < index) reportProblem(['day'], 'Listed twice');
    for (const [phraseIndex, phrase] of keyPhrases.entries()) {
      const dayCount = listedPhrases.filter(
        (listedPhrase) => listedPhrase === normalizeHeadword(phrase),
      ).length;
      if (dayCount === 1) {
        reportProblem(
          ['keyPhrases', phraseIndex],
          `The key phrase "${phrase}" does not repeat on another day`,
        );
      }
    }
  }
}

async function loadWeek(id: string, file: YamlFile, context: LoadContext): Promise<LoadedWeeks | null> {
  const week = validateYamlFile(file, weekFileSchema);
  const coverFile = await loadCover(file, context);
  checkOutline(file);
  const bodies = await Promise.all(
    (daysSchema.safeParse(file.data).data?.days ?? []).map((dayData, index) => {
      const source = dayBodySchema.safeParse(dayData).data;
      if (!source) return null;
      const dayFile = selectDay(file, index, source.day);
      return loadBody(source, { field: 'keyPhrases', phrases: source.keyPhrases }, dayFile, context);
    }),
  );
  if (!week || !coverFile) return null;

  const articles = week.days.flatMap(({ day, title, perspective }, index) => {
    const body = bodies[index];
    if (!body) return [];
    const { phrases: keyPhrases, ...text } = body;
    return [{ ...text, id: `${id}-${day}`, weekId: id, dayIdx: day, title, perspective, keyPhrases }];
  });
  return { weeks: [{ id, question: week.question, coverFile }], articles };
}

/** Loads `daily-reads/<number>-<week id>.yaml`. The number orders the files and is no part of the id. */
export async function loadWeeks(context: LoadContext): Promise<LoadedWeeks> {
  const weeks: WeekDraft[] = [];
  const articles: ArticleDraft[] = [];
  for (const filePath of listYamlFiles(path.join(context.contentDirectory, 'daily-reads'))) {
    const id = path.parse(filePath).name.replace(/^\d+-/, '');
    registerId(id, filePath, context);
    const file = readYamlFile(filePath, context.problems);
    const loadedWeek = file && (await loadWeek(id, file, context));
    if (!loadedWeek) continue;
    weeks.push(...loadedWeek.weeks);
    articles.push(...loadedWeek.articles);
  }
  return { weeks, articles };
}
