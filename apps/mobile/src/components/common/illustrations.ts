import calendar from '@assets/illustrations/calendar.svg';
import collocation from '@assets/illustrations/collocation.svg';
import done from '@assets/illustrations/done.svg';
import download from '@assets/illustrations/download.svg';
import emptyPlaylist from '@assets/illustrations/empty-playlist.svg';
import emptyWords from '@assets/illustrations/empty-words.svg';
import error from '@assets/illustrations/error.svg';
import level from '@assets/illustrations/level.svg';
import locked from '@assets/illustrations/locked.svg';
import mail from '@assets/illustrations/mail.svg';
import match from '@assets/illustrations/match.svg';
import microphone from '@assets/illustrations/microphone.svg';
import notFound from '@assets/illustrations/not-found.svg';
import offline from '@assets/illustrations/offline.svg';
import paywall from '@assets/illustrations/paywall.svg';
import privacy from '@assets/illustrations/privacy.svg';
import quiet from '@assets/illustrations/quiet.svg';
import quiz from '@assets/illustrations/quiz.svg';
import reviewRest from '@assets/illustrations/review-rest.svg';
import search from '@assets/illustrations/search.svg';
import spell from '@assets/illustrations/spell.svg';
import story from '@assets/illustrations/story.svg';
import thinking from '@assets/illustrations/thinking.svg';
import translate from '@assets/illustrations/translate.svg';
import welcome from '@assets/illustrations/welcome.svg';

export const ILLUSTRATIONS = {
  calendar,
  collocation,
  done,
  download,
  emptyPlaylist,
  emptyWords,
  error,
  level,
  locked,
  mail,
  match,
  microphone,
  notFound,
  offline,
  paywall,
  privacy,
  quiet,
  quiz,
  reviewRest,
  search,
  spell,
  story,
  thinking,
  translate,
  welcome,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
