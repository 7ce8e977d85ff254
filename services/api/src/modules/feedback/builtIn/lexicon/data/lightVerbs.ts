/** The objects that each verb is known to take, besides concrete things for "make" and "take". */
export const LIGHT_VERB_OBJECTS = {
  do: `activity aerobics business chore cleaning cooking course damage dish duty exam exercise experiment
    favor favour gardening good gymnastics hair harm homework housework job judo karate kind laundry math
    project puzzle research shopping sport stuff task test thing training trick washing-up work workout yoga`,
  make: `acquaintance announcement appointment arrangement attempt call change choice comment complaint
    contribution deal decision difference discovery effort error excuse face film fire fool fortune friend
    fun impression joke kind list living mess mistake money movie music noise offer payment plan profit
    progress promise reservation sense sound speech suggestion time use video wish`,
  pay: `attention bill cash check debt dollar euro fee fine money price rent salary tax tuition visit wage`,
  play: `badminton baseball basketball card chess drum flute football game golf guitar hockey instrument joke kind
    music part piano role rugby soccer song sport tennis trick violin volleyball`,
  say: `goodbye hello name prayer thing word`,
  speak: `language mind truth word`,
  take: `action advice break breath care chance class course day decision exam holiday hour job lesson look
    measure medicine message minute money month nap order pill place responsibility rest risk shower step
    temperature test time trip turn vacation walk week while year`,
  tell: `difference joke lie news secret story time truth`,
};
