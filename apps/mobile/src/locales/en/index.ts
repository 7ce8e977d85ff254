import about from './about.json';
import account from './account.json';
import common from './common.json';
import daily from './daily.json';
import data from './data.json';
import dictionary from './dictionary.json';
import downloads from './downloads.json';
import errors from './errors.json';
import feedback from './feedback.json';
import games from './games.json';
import home from './home.json';
import lesson from './lesson.json';
import library from './library.json';
import onboarding from './onboarding.json';
import paywall from './paywall.json';
import player from './player.json';
import playlists from './playlists.json';
import practice from './practice.json';
import reader from './reader.json';
import recording from './recording.json';
import reminders from './reminders.json';
import review from './review.json';
import saved from './saved.json';
import settings from './settings.json';
import shadowing from './shadowing.json';
import speaking from './speaking.json';
import summary from './summary.json';
import writing from './writing.json';

export default {
  about,
  account,
  common,
  daily,
  data,
  dictionary,
  downloads,
  errors,
  feedback,
  games,
  home,
  lesson,
  library,
  onboarding,
  paywall,
  player,
  playlists,
  practice,
  reader,
  recording,
  reminders,
  review,
  saved,
  settings,
  shadowing,
  speaking,
  summary,
  writing,
};
