/** The prepositions that a verb selects, directly or after its object. */
export const VERB_PREPOSITIONS = {
  about: `agree argue inform strike ask be call care chat complain do dream enjoy feel find forget hate hear joke know laugh
    learn lie like love read remind say speak talk teach tell think warn wonder worry write`,
  against: `advise argue decide fight go play protect protest vote warn`,
  at: `aim arrive glance knock laugh look point shout smile stare throw wave yell`,
  for: `account aim arrange qualify shop train use apologise apologize apply ask beg blame call care charge compete fight forgive go head hope
    leave look pay praise pray prepare punish register save search sign stand study thank vote wait wish work`,
  from: `benefit borrow distract download fall remove choose come differ escape expect get graduate hear hide keep learn prevent protect
    receive recover resign result retire save separate steal stop suffer take`,
  in: `believe engage fail include interest invest involve join lie major participate result specialise
    specialize succeed`,
  into: `break bump fit group put change cut divide look run translate turn`,
  like: `feel look seem smell sound taste`,
  of: `accuse approve consist convince die dream hear inform make remind rid speak suspect think`,
  on: `act agree base dawn reflect comment concentrate congratulate count decide depend focus get go have hinge impose insist
    keep knock live plan put rely rest spend try turn waste work`,
  to: `adapt add lead seem whisper adjust admit agree apologise apologize appeal apply attach belong change compare complain connect
    contribute dance dedicate describe devote do donate explain expose give hand happen introduce lend lie limit
    link listen marry matter mean mention object occur offer owe pass pay point prefer present react read
    recommend reduce refer relate reply report respond rise say sell show sing speak stick suggest switch talk
    teach tell turn wave write`,
  with: `agree argue associate cooperate dispense begin break chat combine communicate compare compete connect cope cover deal
    disagree do end fight fill help interact interfere mix provide replace share speak start struggle talk`,
};

export const ADJECTIVE_PREPOSITIONS = {
  about: `angry annoyed anxious bad careful certain concerned confident confused crazy curious disappointed
    embarrassed enthusiastic excited glad good guilty happy honest mad nervous optimistic passionate right sad
    serious sorry stressed sure unhappy upset worried wrong`,
  at: `amazed angry awful bad brilliant excellent good great hopeless mad poor shocked skilled surprised terrible`,
  for: `well_known appropriate available bad beneficial convenient dangerous difficult easy essential famous good grateful
    great happy hard healthy helpful important impossible known late necessary perfect possible prepared ready
    responsible right safe sorry suitable thankful useful`,
  from: `absent different exhausted far free safe separate tired`,
  in: `active common disappointed experienced fluent high important interested involved low rich successful
    useful`,
  of: `afraid ashamed aware capable certain conscious envious fond free frightened full guilty independent
    jealous kind nice proud scared short sick sure terrified tired true typical unaware`,
  on: `based dependent focused hard keen`,
  to: `accustomed applicable beneficial exposed equivalent tantamount addicted allergic attached attractive available close committed connected cruel dangerous
    devoted engaged equal essential fair familiar friendly good grateful harmful helpful important interesting
    kind loyal married mean new nice open opposed polite related relevant rude sensitive similar special strange
    superior unfair used useful`,
  with: `angry annoyed bored busy careful comfortable connected covered crowded delighted disappointed done
    familiar filled finished friendly good happy honest impressed obsessed ok okay patient pleased popular
    satisfied strict unhappy upset wrong`,
};

/** "Of" is not listed: it can follow any noun. */
export const NOUN_PREPOSITIONS = {
  about: `advice anything knowledge argument article book complaint concern conversation debate decision detail discussion
    documentary doubt dream everything fact feeling film idea information joke lesson movie news nothing opinion
    question report show something song story thing truth`,
  for: `application chance law order rule standard cure demand desire excuse explanation gift idea love market money need opportunity
    passion place plan preparation present price reason recipe request reservation respect responsibility room
    space support talent thanks ticket time way`,
  in: `belief career change confidence decline decrease degree difference difficulty drop experience faith fall
    growth improvement increase interest investment mistake part progress reduction rise role skill success`,
  on: `advice attack deposit discount thought ban book comment effect emphasis expert eye focus impact impression influence information
    limit opinion pressure report research restriction tax view`,
  to: `access addiction shock surprise alternative answer approach attention attitude birth contribution damage danger door
    email entrance flight goodbye guide harm hello introduction invitation journey key letter message path
    reaction reply response right rise road secret solution threat ticket train trip visit way`,
  against: `argument fight law prejudice protest reason rule war`,
  at: `attempt glance look try`,
  from: `break call example income message profit view`,
  with: `appointment argument communication connection contact conversation difficulty experience friend help
    interview love matter meeting problem relationship touch trouble`,
};

/** The nouns that each preposition takes in an adverbial of place, time or manner. */
export const PREPOSITION_OBJECTS = {
  at: `age airport agency aquarium branch cafeteria canteen campsite firm gallery garage harbor harbour hostel kindergarten
    lab pharmacy playground pub shelter stall temple warehouse workshop nursery reception resort salon studio bakery bookshop bookstore bank bar beach beginning bottom bus_stop cafe café camp center centre church cinema
    clinic club coffee_shop college company concert conference corner cost counter desk door end entrance event
    expense factory festival front gate gym hospital hotel house level library mall market meeting moment museum
    office pace park party place point pool price rate restaurant school shop speed stadium stage start station
    stop store supermarket table theater theatre time top university wedding weekend window zoo`,
  on: `app balcony basis beach bed bench bicycle bike birthday blackboard board boat border bridge bus campus
    ceiling chair channel coast computer corner couch counter cover date day desk diet door earth edge face farm
    field finger flight floor foot grass ground hand head highway hill holiday horse internet island journey lake
    laptop left line list map market menu mind moon motorbike motorcycle mountain nerve occasion own page phone
    plane planet plate platform radio right river road roof sand scale screen shelf ship shoulder side sidewalk
    site smartphone sofa stage stair stove street subject subway surface table team telephone topic tour train
    tram tree trip wall way website weekday weekend`,
  in: `free_time accounting backyard design education engineering finance marketing medicine tourism yard
    bookshop cafe café chemistry corner hostel math maths phase queue section sphere traffic wood spare_time accident afternoon age air article autumn bed book car case century childhood class condition country
    countryside culture dark day decade direction dream end environment essay evening exam eye face fall family
    field film form future game garden hand head heart history hour hurry industry job lake language lesson letter
    life line market meeting middle mind minute mirror moment month mood morning mountain movie news newspaper
    night ocean opinion order past period photo picture position rain river row sea season sense situation sky
    snow society sport spring story street style subject summer sun test tree view voice war water way weather week
    winter world year youth`,
};

/** Prepositions and the countable nouns that follow them without an article: "by bus". */
export const BARE_NOUN_PHRASES = {
  around: `lunchtime midnight noon`,
  after: `class dark midnight sunset`,
  at: `church college dawn home midnight night noon lunchtime risk school sea stake sunrise sunset university war
    work breakfast lunch dinner`,
  before: `bed bedtime dark dawn midnight noon sunrise sunset`,
  behind: `schedule`,
  by: `accident air airplane bicycle bike boat bus car card chance credit_card email ferry hand heart law mail
    metro midnight mistake motorbike motorcycle nature noon phone plane scooter sea ship subway surprise taxi
    telephone train tram`,
  for: `bed dessert rent sale school work`,
  from: `bed high_school home scratch`,
  in: `advance bed bloom cash charge church class college common control court danger debt detail
    elementary_school fashion front half high_school history hospital jail kindergarten life line love
    middle_school mind nature need order pain peace person practice primary_school prison private public reality
    return school secondary_school secret shape silence society space stock theory time touch town trouble
    university`,
  into: `account bed`,
  of: `bed high_school home town view mind`,
  on: `board business campus duty earth fire foot holiday paper purpose sale schedule social_media stage strike
    television time top tv vacation`,
  'out of': `bed breath business control date hand order place reach shape sight stock town`,
  to: `bed church class college court elementary_school high_school hospital jail kindergarten middle_school mind
    primary_school prison school sea secondary_school sleep town university work`,
  until: `dawn midnight morning noon`,
};
