export const ADJECTIVE_TRAITS = {
  /** Never stands before a noun. */
  predicative: `afraid alike alive alone ashamed asleep awake aware glad ok okay over unable well worth`,
  /** Only stands before a noun. */
  attributive: `elder entire following former latter main only other own previous same upper whole`,
  /** Picks out one thing, so it needs "the" or a possessive. */
  selective: `eighth fifth first following fourth last latter main next ninth only own same second seventh sixth
    tenth third whole`,
  /** Names a group after "the": "the rich". */
  nominal: `elderly former homeless latter old opposite other poor rich sick unemployed young`,
  clause: `afraid amazed amazing angry ashamed aware certain clear confident convinced disappointed
    essential evident excited funny glad good grateful great happy important impossible interesting known
    likely lucky natural necessary nice obvious pleased positive possible proud relieved sad scared shocked
    sorry strange sure surprised surprising thankful true unaware undeniable unfair unlikely upset vital
    worried`,
  /** "This book is easy to read": the subject is the infinitive's object. */
  tough: `cheap comfortable convenient dangerous difficult easy exciting expensive free fun good hard heavy important
    impossible interesting nice pleasant ready safe simple tough`,
  /** Takes an infinitive whatever the subject is: "She is ready to go." */
  infinitive: `able afraid allowed amazed anxious ashamed astonished bound careful certain curious delighted
    determined disappointed due eager embarrassed excited fortunate free glad grateful happy keen likely
    lucky motivated nervous pleased prepared proud quick ready relieved reluctant right sad scared shocked
    slow sorry supposed sure surprised thrilled unable unlikely unwilling welcome willing wrong`,
  colour: `black blue brown gray green grey orange pink purple red white yellow`,
  /** Combines with almost any noun, so a pair needs no corpus evidence. */
  general: `additional alternative amazing ancient angry awful bad basic beautiful big boring bright broken
    busy certain cheap classic clean cold comfortable common complete cool cozy creative crowded cute daily
    dangerous dark delicious different difficult dirty easy effective efficient electric empty enormous
    entire excellent exciting expensive extra famous fantastic favorite favourite first foreign free fresh
    friendly funny global good great happy harmful healthy heavy high hot huge illegal important individual
    interesting international kind large last lazy little local long lovely low main major modern national
    natural necessary negative new next nice noisy normal obvious old online only opposite ordinary other
    own peaceful perfect permanent personal physical pleasant poor popular positive possible pretty previous
    private professional public quick quiet real recent regular relaxing retired sad same second serious
    short significant similar simple slight small smart social special specific spicy strange stressful
    strict strong successful sweet tall tasty technical temporary terrible third tiny tiring traditional
    typical unique unnecessary unpleasant unusual useful useless usual various warm whole wonderful wooden
    wrong young`,
};

/** Adjectives whose "-ing" form describes a cause and whose "-ed" form describes a feeling. */
export const FEELING_ADJECTIVES = `amazing:amazed annoying:annoyed boring:bored confusing:confused
  depressing:depressed disappointing:disappointed embarrassing:embarrassed exciting:excited exhausting:exhausted
  frightening:frightened frustrating:frustrated interesting:interested satisfying:satisfied scary:scared
  shocking:shocked stressful:stressed surprising:surprised tiring:tired`;
