import { LEVELS } from '@mynah/shared';
import { devEnvironment } from '../dev/environment';
import { createFeedbackEngine } from '../src/adapters/model/createFeedbackEngine';
import { runFeedbackPipeline } from '../src/modules/feedback/runFeedbackPipeline';
import { LEARNER_ANSWERS } from './learnerAnswers';
import { createWritingTask } from './predictRows';

const engine = createFeedbackEngine(devEnvironment);
const answerCounts = { rewritten: 0, unchanged: 0, none: 0 };

for (const level of LEVELS) {
  for (const answer of LEARNER_ANSWERS[level]) {
    const feedback = await runFeedbackPipeline(engine, {
      ...createWritingTask(answer),
      mode: 'speak',
      level,
    });
    const upgrade = feedback?.upgrade;
    if (!upgrade) answerCounts.none++;
    else if (upgrade.improved === upgrade.original) answerCounts.unchanged++;
    else {
      answerCounts.rewritten++;
      console.log(`${level}: ${upgrade.original} => ${upgrade.improved}`);
    }
  }
}
console.table(answerCounts);
