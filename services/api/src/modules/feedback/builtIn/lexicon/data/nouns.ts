/** A noun that is in neither `uncountable` nor `mass` gets its countability from corpus frequencies. */
export const NOUN_TRAITS = {
  /** Takes neither "a" nor a plural ending in everyday English. */
  uncountable: `access accommodation advice agriculture anger applause assistance attention badminton baggage
    beef biology bread camping cash chaos chemistry chess clothing commerce confidence courage darkness dust
    economics electricity employment engineering entertainment equality equipment evidence feedback fiction
    fishing fitness flour fun furniture garbage gardening garlic gasoline geography gold golf gossip gratitude
    guidance gymnastics happiness hardware harm health healthcare hiking hockey homework honesty honey housework
    humanity humor humour hunger importance independence information insurance intelligence jazz jealousy
    jewellery jewelry jogging judo karaoke karate knowledge laughter laundry leisure lightning literature
    loneliness luck luggage machinery magic mail mankind marketing math mathematics maths milk money mud music
    news nightlife nonsense obesity overtime oxygen parking patience peace permission petrol photography physics
    poetry politics pollution pork poverty progress psychology publicity relaxation research rice rubbish rugby
    sadness safety scenery seafood shopping sightseeing skiing slang soccer software spinach stuff sunlight
    sunshine sushi swimming teamwork tennis thunder tofu toothpaste tourism traffic training transport
    transportation trash underwear unemployment violence warming warmth wealth weather wheat wifi wi-fi wildlife
    wisdom wool yoga`,
  /** Can be counted, and can also stand without a determiner. */
  mass: `ability accountability action activity addiction adventure advertising age agreement aid air
    alcohol ambition analysis anxiety appearance approval architecture art authority autumn bacon balance
    ballet bamboo baseball basketball beauty beer behavior behaviour belief birth blood breakfast breath
    brick broccoli brunch business butter cabbage cake cancer candy capacity capital care caution cereal
    chance change character charity cheese chicken childhood chocolate choice cinema class climate cloth
    coal coffee cold college color colour comedy comfort common_sense communication company competition
    concentration concern conflict construction consumption contact content control convenience conversation
    cooking corn corruption cotton cream creativity credit crime criticism cuisine culture curiosity curry
    damage dance danger data death debate debt dedication delivery demand democracy density depression
    design desire dessert detail development difficulty dinner discipline discussion disease doubt drama
    duck economy education effort email emotion energy entertainment error exercise experience exploration
    expression extinction failure faith fall fame family fashion fat fear fire fish flavor flavour flu fog
    food football force fraud freedom friendship fruit fuel gas gender glass grammar grass green ground
    growth guitar hair ham heat help hindsight history honor honour hope ice ice_cream illness imagination
    improvement income industry inflation influence injury ink innovation inspiration interest investment
    iron jam joy judgement judgment juice justice kindness labor labour lack lamb land language law leather
    leave life light litter logic loss love lunch makeup management maneuver manoeuvre marriage material
    meaning measurement meat medicine memory metal motivation movement nature noise nursery oil opportunity
    pain paint paper part passion pasta pay payment pepper performance perfume personality philosophy piano
    pie piracy pizza plastic pleasure politeness popcorn porridge potential power practice preparation
    pressure pride prison privacy production profit prohibition proof property protection public_opinion
    punishment quality rain reading reality recognition regulation religion rent respect responsibility rest
    risk rock romance rudeness salad salmon salt sand satisfaction sauce school science scrutiny security
    sense service sex shade shampoo shelter shrimp silence silk silver skill skin sleep smoke smoking snow
    soap society soda soil soup space speech speed sport spring staff status steak steel stone strength
    stress study style success sugar summer support takeaway takeout talent taste tax tea technology
    television theater theatre thought time toast trade tradition travel treatment trouble trust truth tuna
    turkey tv understanding university use value variety vocabulary volleyball war waste water weight wind
    wine winter wood work writing yogurt youth`,
  /** Plural without a singular, or without a plural ending. */
  pluralOnly: `belongings cattle clothes congratulations earnings goods groceries headphones jeans outskirts
    pajamas pants police pyjamas savings scissors shorts sunglasses surroundings thanks trousers`,
  /** Takes a singular or, as in British English, a plural verb. */
  collective: `army audience band choir class club committee community council couple crew crowd data family
    generation government group half jury majority management means media minority orchestra pair percent
    population public rest series species staff statistics team youth`,
  /** "A number of people are": the verb may agree with the noun after "of". */
  quantity: `bunch couple dozen group handful kind lot majority number pair part percent percentage plenty
    proportion quarter range series sort third type variety`,
  /** Followed by "of" and a noun with no article: "this kind of job". */
  classifier: `brand change choice form kind lack level piece place point sense slice sort source style type way`,
  duration: `age century day decade hour minute moment month night second semester term time week weekend while
    year`,
  /** Forms an adverbial with "every", "this", "last" or "next". */
  period: `afternoon autumn century day evening fall holiday hour month morning night season semester spring
    summer term time week weekday weekend winter year`,
  unit: `block cent centimeter centimetre degree dollar euro foot inch kilo kilogram kilometer kilometre km meter
    metre mile percent pound size step yen`,
  /** An occasion that "during", "before" and "after" can refer to. */
  event: `appointment barbecue birthday break breakfast class college concert conference dessert dinner exam
    film funeral game interview lesson lunch match meal meeting movie party practice rain school shift storm
    test trip university vacation wedding work`,
  relative: `aunt boss boyfriend brother cousin dad daughter family father girlfriend grandfather grandma
    grandmother grandpa hometown husband mom mother mum sister son uncle wife`,
  /** There is one of it, so it takes "the". */
  unique: `air atmosphere beginning cinema coast countryside earth economy end environment flu future
    government internet law light media middle moon news ocean past planet police population public radio
    rest sea sky summer sun truth weather winter world`,
  infinitive: `ability age attempt chance choice courage decision desire dream duty effort energy excuse
    failure freedom goal idea intention job measure method money motivation need obligation offer
    opportunity option patience permission place plan pleasure possibility power pressure privilege promise
    reason responsibility right strength suggestion tendency time turn urge way wish`,
  clause: `argument assumption belief chance claim conclusion doubt evidence fact fear feeling hope idea
    impression message news opinion pity possibility proof reason risk rumor rumour shame sign statement
    theory thought view`,
  /** Heads a relative clause that has no gap: "the day we met". */
  circumstance: `day minute moment morning night place reason summer time way week year`,
  /** Modifies other nouns freely: "a school trip". */
  modifier: `action airport art baby bank baseball basketball bathroom beach bedroom birthday book breakfast
    bus business car care career celebration charity chess childhood city class coffee college comedy
    company computer cooking country customer dance data dentist dinner dream energy entrance evening exam
    family fantasy farm fashion film fishing food football fruit garden government grocery guitar gym health
    high_school history holiday home horror hospital hotel household internet job kitchen language leather
    library lunch math maths meat metal morning mountain movie music neighborhood news night oat office
    paper pet phone piano plastic police pop restaurant rock safety sales school science shopping soccer
    space sport sports spring street student summer team tennis test tourist town traffic train travel tv
    university video village water weather wedding weekend winter work yoga`,
};

/** Words from learners' languages and recent coinages that English dictionaries lack. All may be uncounted. */
export const LOANWORDS = `acai anime ao_dai app arepa asado baijiu banh banh_mi baozi bento bibimbap boba
  bookshop brigadeiro bulgogi bun_cha cafe café caipirinha ceviche churrasco churro cosplay coxinha dim_sum
  e-book emoji empanada feijoada flatmate gyoza hanami hanbok hotpot jiaozi k-drama k-pop kimbap kimchi kpop
  livestream lockdown mahjong manga matcha miso mochi mooncake onigiri onsen paella pho playlist podcast
  ramen reggaeton sashimi screenshot selfie smartphone smartwatch soba soju staycation takoyaki tamale tapa
  tempura tteokbokki udon vlog washing-up webinar wifi youtuber`;
