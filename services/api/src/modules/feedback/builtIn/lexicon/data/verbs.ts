/** The complements that each verb takes. WordNet supplies transitivity where the first three lists do not. */
export const VERB_TRAITS = {
  intransitiveOnly: `agree apologise apologize appear arise arrive belong care chat come come_back come_in
    come_out come_over come_up compete complain consist cry depend die disagree disappear eat_out emigrate
    exist fall fall_down get_up go go_away go_back go_on go_out graduate grow_up happen hesitate hope insist
    laugh lie listen live look matter meet_up object occur participate proceed react rely remain reply
    respond rise seem sit sit_down sleep smile sneeze stand_up stay stay_up succeed talk tend think wait
    wonder`,
  transitiveOnly: `accept achieve admire affect afford allow appreciate attract avoid borrow bring build buy
    carry catch cause collect consider contain create damage describe deserve destroy discuss dislike earn
    enable encourage enjoy find fix give hand_in hate have include introduce invite involve keep lend let
    like love make mention need own prefer prevent produce protect provide put raise reach receive recommend
    reduce regret remind replace require respect say see_off send solve spend suggest support take tell
    thank throw use want waste wear`,
  ambitransitive: `answer ask attend begin bite break call calm_down change check check_in choose clean
    clean_up close continue cook cut_down dance decide decrease develop dispense do draw drink drive drop
    drop_in eat end exercise explain fail fight find_out finish fly forget freeze_over get get_off get_on
    give_up grow guess help hurry hurry_up hurt improve increase invest join know last learn leave lose
    make_up marry meet mind miss_out move open order pack paint pass pay plan play practice practise promise
    read relax remember rest return ring run search see set_off sing slow_down speak stand start stay_in
    stop study swim take_off teach travel try turn understand visit wake_up walk wash watch win work
    work_out worry write`,
  ditransitive: `allow ask bake bring build buy charge cook cost deny do find get give grant hand knit draw pour leave lend make
    offer owe pass pay promise read save sell send serve show sing take teach tell throw wish write`,
  /** "They call him Sam." */
  objectNoun: `appoint call consider elect make name`,
  /** "She feels tired." */
  copular: `appear become feel get grow keep look prove remain seem smell sound stay taste turn`,
  /** "It makes me happy." */
  objectAdjective: `consider drive find get keep leave like make paint prefer see set turn want`,
  infinitive: `afford agree aim appear apply arrange ask attempt begin bother care cease choose claim come
    continue dare decide demand deserve expect fail forget get happen hate have help hesitate hope intend learn
    like long love manage mean need offer plan prefer prepare pretend promise prove refuse regret remember seek
    seem set_out start strive struggle tend threaten try turn_out volunteer wait want wish`,
  gerund: `admit adore appreciate avoid begin carry_on consider continue delay deny discuss dislike dread end_up resent
    enjoy fancy finish forget give_up go_on hate imagine include involve keep keep_on like love mean mention mind
    miss postpone practice practise prefer put_off quit recall recommend regret remember resist risk stand start
    stop suggest take_up try`,
  /** "I want you to come." */
  objectInfinitive: `advise allow ask beg believe cause challenge choose consider convince enable encourage
    expect forbid force get help hire inspire instruct invite lead like love motivate need order pay permit
    persuade prefer push remind require suppose take teach tell train trust urge want warn`,
  /** "She let me go." */
  objectBase: `feel have hear help let make notice see watch`,
  /** "I saw him running." */
  objectGerund: `catch feel find have hear imagine keep leave mind notice remember see spend stop waste watch`,
  /** "I had my hair cut." */
  objectParticiple: `find get have hear keep leave make need see want`,
  clause: `accept add admit agree announce answer appear argue assume believe bet claim complain conclude
    confirm consider decide demand deny discover doubt dream emphasise emphasize ensure expect explain fear
    feel figure_out find find_out follow forget guarantee guess hear hope imagine indicate insist know learn
    mean mention note notice point_out predict pretend promise prove read realise realize recognize
    recommend regret remember reply report say see seem show state stress suggest suppose suspect swear
    think turn_out underline understand wish worry write`,
  /** "He told me that it was late." */
  objectClause: `assure bet convince inform persuade promise remind show teach tell warn`,
  whClause: `ask believe care check choose consider decide depend describe discover discuss doubt explain
    figure_out find_out forget guess hear imagine know learn look matter mind notice realise realize remember say
    see show tell think understand wonder work_out`,
  /** Takes a destination with "to". */
  motion: `bring carry climb come commute cycle deliver drive emigrate escape fall fly get go head hurry
    invite jump lead move pop relocate return ride run rush sail send swim take transfer travel walk welcome`,
  /** Names a state, so it is unusual in the continuous and natural in the present inside a past story. */
  stative: `agree be believe belong consist contain cost depend deserve disagree exist guess hate have hope
    know like love matter mean miss need owe own prefer recommend remember seem suppose think understand
    want wish`,
};

/** Verb and adjective pairs that are fixed: "fall asleep". */
export const VERB_ADJECTIVE_PAIRS = `break_free come_alive come_clean come_close come_true fall_asleep
  fall_ill fall_short fall_sick fall_silent go_bad go_bankrupt go_blank go_blind go_crazy go_dark go_mad
  go_missing go_quiet go_unnoticed go_wrong hold_true make_sure run_dry run_late run_short sit_still
  stand_still wax_lyrical`;

/** The activities that follow "go". */
export const GO_ACTIVITIES = `bowl camp climb cycle dance dive fish hike hunt jog ride run sail shop sightsee
  skate ski snorkel snowboard surf swim travel walk`;

/** Verb and object pairs whose countable noun takes no article. */
export const BARE_OBJECTS = `bear_fruit catch_fire catch_sight catch_sight_of commit_suicide give_birth
  give_birth_to give_rise give_rise_to give_way have_room keep_track keep_track_of leave_home leave_room
  leave_town lose_face lose_sight lose_sight_of lose_touch lose_track lose_track_of make_room make_way
  miss_home move_house play_ball play_catch play_cricket play_violin reach_home save_face say_goodbye
  say_hello say_hi set_fire set_foot set_foot_in take_account take_advantage take_advantage_of take_charge
  take_charge_of take_effect take_note take_notice take_part take_part_in take_place take_shape take_stock
  take_stock_of`;
