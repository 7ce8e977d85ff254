export const DETERMINER_TRAITS = {
  takesSingular: `a an another any each either every half_a half_an her his its my neither no our quite_a
    quite_an such_a such_an that the their this your`,
  takesPlural: `a_couple_of a_few a_few_more a_great_number_of a_growing_number_of a_large_number_of
    a_lot_of a_number_of all any any_more both enough few fewer her his its lots_of many many_more more
    more_and_more most my no no_more our plenty_of quite_a_few several so_many some some_more such the their
    these those too_many very_few your`,
  takesMass: `a_bit_of a_great_deal_of a_little a_little_more a_lot_of all any any_more enough her his its less
    little lots_of more more_and_more most much much_more my no no_more our plenty_of so_much some some_more such
    that the their this too_much very_little your`,
  definite: `her his its my our that the their these this those your`,
  possessive: `her his its my our their your`,
  /** Stands alone, or before "of": "some of them". */
  partitive: `a_few a_little all another any both each either enough few less many more most much neither
    several so_many so_much some too_many too_much`,
};

export const PRONOUN_TRAITS = {
  subjectOnly: `he i she they we`,
  objectOnly: `each_other her herself him himself itself me myself one_another oneself ourselves them themselves
    us yourself yourselves`,
  reflexive: `herself himself itself myself ourselves themselves yourself yourselves`,
  singular: `he it one she that this`,
  plural: `others these they those we you`,
  /** Singular or plural, according to what it stands for. */
  collective: `a_lot half hers his mine none ours theirs yours`,
  indefinite: `anybody anyone anything everybody everyone everything no_one nobody nothing somebody someone
    something`,
  partitive: `half none`,
};

export const WH_WORD_TRAITS = {
  /** Stands for a noun phrase. */
  nominal: `how_many how_much what what_else whatever which who who_else whoever whom`,
  /** Stands before a noun. */
  attributive: `how_many how_much what whatever which whose`,
  /** Stands for a place, a time, a manner or a reason. */
  circumstance: `how how_far how_long how_long_ago how_many_times how_much how_often how_soon what_time when
    where why`,
};

export const MODALS = `can could may might must ought_to shall should will would`;

export const PREPOSITIONS = `about above according_to across across_from after against ahead_of all_over
  along along_with among apart_from around as as_a_result_of as_for as_well_as at because_of before behind
  below beneath beside besides between beyond by compared_to compared_with depending_on despite down due_to
  during except except_for for for_the_sake_of from in in_addition_to in_case_of in_charge_of
  in_comparison_with in_contact_with in_contrast_to in_deference_to in_exchange_for in_favor_of in_favour_of
  in_front_of in_honor_of in_light_of in_line_with in_response_to in_return_for in_spite_of in_terms_of
  in_the_name_of in_touch_with including inside instead_of into like near next_to of off on on_account_of
  on_behalf_of on_the_verge_of on_top_of onto opposite out_of outside over past per prior_to rather_than
  regarding regardless_of since such_as than thanks_to through throughout till to toward towards under
  underneath unlike until up up_to upon via when_it_comes_to with with_a_view_to with_all_due_respect_to
  with_the_benefit_of with_the_help_of within without`;

export const SUBORDINATORS = `after although as as_far_as as_if as_long_as as_soon_as as_though because
  before by_the_time each_time even_if even_though ever_since every_time if in_case like much_as next_time
  now_that once provided_that since so_that than the_first_time the_last_time though till unless until when
  whenever where whereas wherever while`;

export const CONJUNCTIONS = `and but or so yet`;

export const PARTICLES = `along apart around aside away back by down in off on out over round through together up`;

/** Words and fixed phrases that are complete utterances. */
export const INTERJECTIONS = `absolutely ah all_right alright amazing awesome bye bye-bye bye_bye certainly
  cheers congratulations cool definitely exactly excuse_me fair_enough fine glad_to_meet_you good
  good_afternoon good_evening good_idea good_job good_luck good_morning good_night good_to_know goodbye
  got_it great haha happy_birthday have_fun hello hello_there hey hi hi_there hmm interesting just_a_moment
  lol maybe me_neither me_too my_pleasure never_mind nice nice_talking_to_you nice_to_meet_you
  nice_to_meet_you_too no no_idea no_problem no_thanks no_worries nope not_at_all not_bad not_much
  not_really not_sure not_yet nothing_much nothing_special of_course of_course_not oh ok okay perfect please
  pretty_good really right same_here see_you see_you_later see_you_soon see_you_tomorrow sorry sounds_good
  sounds_great sounds_interesting sure take_care thank_you thank_you_so_much thank_you_very_much thanks
  thanks_a_lot thanks_so_much very_good well well_done wonderful wow yeah yep yes you_too`;

export const NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred
  thousand million billion a_dozen a_hundred a_million a_thousand`;

export const TIME_WORDS = `today tomorrow tonight yesterday the_day_after_tomorrow the_day_before_yesterday
  the_other_day`;

/** Listed words that are also ordinary nouns, verbs or adjectives. No other listed word is looked up in WordNet. */
export const ALSO_CONTENT_WORDS = `alone amazing awesome back best better close congratulations cool
  downtown earlier early east far fast faster fine first forward full-time further good goodbye great half
  hard harder hello home inside interesting last late later left like little long longer loud louder march
  nearby next nice north ok okay online only opposite outside over overall overseas overtime part-time past
  perfect please pretty right round second sorry south straight sure text thanks third way well west while
  wonderful`;
