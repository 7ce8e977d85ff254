title: Minutes of the rebrand
cover: minutes-of-the-rebrand
free: false
names: [Kowalski Ladders, Elevara, Kowalski, Mensah, Laurent]
sentences:
  - text: The meeting was called to order at nine, the sole item being the proposed renaming of Kowalski Ladders.
    senses: { order: the way things are arranged }
  - text: Mr. Laurent, for the consultants, presented the fruits of an eight-month inquiry into the company's essence.
    spokenText: Mr. Lorahn, for the consultants, presented the fruits of an eight-month inquiry into the company's essence.
    senses:
      fruits: the good result of hard work
      inquiry: an official study to find out the facts
  - text: He reported that the existing name suffered from an unhelpfully literal association with ladders.
    spokenText: He reported that the existing name suffered from an un-helpfully literal association with ladders.
  - text: The firm should instead conceive of itself as a provider of vertical access experiences, to be known as Elevara.
    senses: { experiences: something that happens to you }
  - text: A silence ensued, which the chair asked to have recorded as thoughtful.
    senses: { chair: the person who leads a meeting or committee }
  - text: Ms. Mensah, for the sales department, wondered whether customers wanting a ladder might be at a loss as to whom to call.
    spokenText: Miz Mensah, for the sales department, wondered whether customers wanting a ladder might be at a loss as to whom to call.
    senses: { sales: the act of selling something }
  - text: Mr. Laurent welcomed the challenge and undertook to take it on board.
    spokenText: Mr. Lorahn welcomed the challenge and undertook to take it on board.
    senses:
      undertook: to promise formally to do something
      take: to accept something
  - Pressed on what this would entail, he welcomed that challenge also.
  - text: The finance director observed that four hundred thousand dollars had already been spent, and that to abandon the scheme now would be tantamount to wasting it.
    senses: { observed: to say what you have noticed }
  - text: Ms. Mensah asked whether spending a further million would cause it to have been wasted less.
    spokenText: Miz Mensah asked whether spending a further million would cause it to have been wasted less.
  - text: A full and frank exchange of views followed, after which the water jug was replaced.
    senses:
      full: complete
      views: an opinion or way of thinking
  - text: It was then established, by a show of hands, that nobody present had ever been in favor of the project.
    senses: { established: to find out or prove that something is true }
  - text: Each director had gone along with it in deference to the supposed enthusiasm of the others.
    senses: { supposed: said to be true or real }
  - text: Its origin was eventually traced to a passing remark by the founder, Mrs. Kowalski, to the effect that the name was looking tired.
    senses:
      looking: to seem
      tired: old and no longer fresh or interesting
  - text: Reached by telephone, Mrs. Kowalski confirmed the remark.
    senses: { Reached: to contact someone }
  - She had been referring to the sign over the gate.
  - text: The board resolved unanimously that the exercise had been invaluable in reaffirming the strength of the existing brand.
    senses:
      board: the group of people who control a company
      resolved: to make a firm or official decision
      exercise: something that is done for a particular purpose
  - text: It was further resolved, with a view to saving face, that this had been its purpose all along.
    senses:
      resolved: to make a firm or official decision
      saving: to keep someone or something from harm or loss
  - text: The sum of two hundred dollars was approved for paint.
    senses: { paint: a colored liquid that you put on with a brush }
  - The caretaker, asked whether he had the necessary means of vertical access, said that he would use a ladder.
targetPhrases: [at a loss, tantamount to, go along with, in deference to, with a view to, save face]
speakingPrompt: Describe a time when a group you belonged to pursued a plan that few really believed in. Why did nobody object?
frames:
  - I went along with ___ in deference to ___.
  - Objecting would have been tantamount to ___.
  - In order to save face, we ___.
writingPrompt: Write one sentence of diplomatic minutes for a meeting that went badly, using "with a view to".
