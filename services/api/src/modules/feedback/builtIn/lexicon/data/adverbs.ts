/** The positions that each adverb can take. An unlisted adverb in "-ly" can take any of them. */
export const ADVERB_TRAITS = {
  /** Before the subject. */
  initial: `above_all actually after_all afterward afterwards again all_in_all all_of_a_sudden
    all_things_considered also anyway as_a_matter_of_fact as_a_result as_a_rule as_a_whole as_i_see_it
    as_usual at_first at_first_glance at_last at_least at_present at_the_same_time back_then
    be_that_as_it_may believe_it_or_not besides by_all_means by_and_large by_contrast by_the_way by_then
    come_to_think_of_it even_now even_so even_then even_today ever_since every_now_and_then finally first
    first_of_all for_example for_instance for_now for_that_reason for_the_same_reason for_this_reason
    from_my_point_of_view from_now_on from_time_to_time furthermore generally_speaking hence here however
    if_anything in_addition in_all_likelihood in_any_case in_conclusion in_contrast in_fact in_general
    in_hindsight in_my_view in_other_words in_particular in_reality in_short in_that_case in_the_end
    in_the_long_run in_the_meantime in_turn indeed instead last_but_not_least later later_on
    little_by_little maybe meanwhile more_often_than_not moreover most_of_all most_of_the_time
    needless_to_say nevertheless next no_doubt nonetheless now nowadays of_course often on_average
    on_balance on_the_contrary on_the_one_hand on_the_other_hand on_the_whole on_top_of_that once
    once_in_a_while otherwise out_of_the_blue overall perhaps personally right_now second since_then so_far
    so_to_speak someday somehow sometimes soon sooner_or_later still suddenly that_said then there therefore
    these_days third thus to_all_intents_and_purposes to_be_honest to_begin_with to_conclude to_my_mind
    to_start_with to_sum_it_all_up to_sum_it_up to_sum_up usually what_is_more with_hindsight`,
  /** Between the subject and the main verb. */
  medial: `absolutely actually almost already also always at_least barely by_no_means certainly completely
    definitely entirely equally especially even ever finally first hardly hardly_ever highly
    in_all_likelihood just kind_of last mostly nearly never no_longer now often once only particularly
    perhaps probably quite rarely really seldom slightly sometimes soon still then therefore totally truly
    usually`,
  /** After the verb and its complements. */
  final: `a_bit a_little a_little_bit a_lot above after_all afterward afterwards again again_and_again
    all_along all_day_long all_night_long all_of_a_sudden all_the_time all_the_way all_year_round alone
    aloud already altogether and_so_on any_longer any_more anymore anytime anyway apart as_a_whole as_before
    as_soon_as_possible as_usual as_well at_all at_face_value at_first at_last at_least at_once at_present
    at_short_notice at_the_same_time back_and_forth backward backwards barefoot before before_long below
    best better by_any_chance by_far by_no_means by_now by_then completely day_by_day each_way earlier early
    either enough entirely equally ever ever_since every_now_and_then exactly face_to_face fast
    fast_and_loose faster fine first first_thing for_a_while for_example for_free for_good for_instance
    for_long for_now for_sure for_the_first_time forever free_of_charge from_now_on from_time_to_time
    full-time further halfway hand_in_hand hard harder in_a_row in_common in_fact in_general in_good_faith
    in_particular in_the_end in_the_long_run in_total in_turn in_vain indeed instead just_now last late
    lately later later_on less little_by_little long longer loud louder more more_and_more most
    most_of_the_time much next now now_and_then nowadays often on_and_off on_average once once_again
    once_in_a_while once_more one_by_one online out_loud out_of_the_blue overnight overtime part-time
    perfectly right_away right_now side_by_side since_then slightly so_far so_much someday somehow sometime
    sometimes soon sooner sooner_or_later step_by_step straight that_way the_best the_most the_same_way then
    these_days this_way though to_be_honest to_great_lengths together too too_much twice underneath
    until_now up_and_down up_to_a_point upside_down very_little very_much well without_reservation yet`,
  /** Names a place or a direction; it can follow "be". */
  place: `abroad ahead all_over anywhere anywhere_else around away back behind better_off close down_there
    downstairs downtown east elsewhere everywhere far far_away forward here home in_good_condition in_vain
    indoors inside left nearby next_door north not_far nowhere off_sick off_work out outdoors outside
    over_here over_there overhead overseas right somewhere somewhere_else south there uncalled_for up_there
    upstairs west worse_off`,
  /** Before an adjective or an adverb. */
  degree: `a_bit a_little a_little_bit absolutely all all_but almost by_no_means completely definitely
    ecologically entirely environmentally equally especially exactly extremely fairly far_from financially
    highly incredibly just just_about kind_of least less mentally more more_and_more most nearly
    particularly perfectly physically pretty quite rather really relatively slightly so somewhat super
    surprisingly terribly that too totally truly very widely`,
  /** Before a comparative. */
  comparativeDegree: `a_bit a_little a_little_bit a_lot a_whole_lot any even far much no significantly
    slightly so_much way`,
  /** Before a noun phrase or a preposition. */
  focus: `almost at_least especially even exactly just mainly mostly nearly only particularly`,
  /** Before a number. */
  approximator: `about almost approximately around at_least exactly just less_than more_than nearly only over
    roughly under up_to`,
  frequency: `always never often rarely seldom sometimes usually`,
  comparative: `better earlier faster further harder later less longer louder more sooner`,
};
