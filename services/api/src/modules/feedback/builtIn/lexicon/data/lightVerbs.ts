/** The objects that each verb is known to take, besides concrete things for "make" and "take". */
export const LIGHT_VERB_OBJECTS = {
  do: `activity aerobics business chore cleaning cooking course crossword damage degree dish driving duty
    exam exercise experiment favor favour gardening good gymnastics hair harm homework housework internship
    ironing job judo karate kind lap laundry math maths project push-up puzzle research shopping sport
    stretch stuff talking task test thing training trick washing washing-up work workout yoga`,
  make: `acquaintance announcement appointment arrangement attempt booking call change choice comment
    complaint connection contact contribution deal decision difference discovery donation effort error
    exception excuse face film fire fool fortune friend fun habit impression joke kind list living memory
    mess mistake money movie music noise note offer payment plan point presentation profit progress promise
    purchase recording request reservation sacrifice sense sound speech start statement suggestion time trip
    use video wish`,
  pay: `attention bill cash check debt deposit dollar euro fee fine interest money mortgage price rent
    salary tax tuition visit wage`,
  play: `badminton baseball basketball bass card cello character chess cricket drum flute football game golf
    guitar hockey instrument joke kind match music part piano role rugby saxophone soccer song sport tennis
    trick ukulele video_game violin volleyball`,
  say: `goodbye hello name prayer thing word`,
  speak: `language mind truth word`,
  take: `action advantage advice approach bite break breath care chance class control course day decision
    exam holiday hour job lead leave lesson look measure medicine message minute money month nap news note
    opportunity order pill place pride responsibility rest risk selfie shift shower side step temperature
    test time toll trip turn vacation view vitamin walk week while year`,
  tell: `difference joke lie news secret story time truth`,
};
