title: The trouble with targets
cover: the-trouble-with-targets
free: true
sentences:
  - The library where I once worked was instructed, in the name of accountability, to increase its visitor numbers by a fifth.
  - text: We met the target within a month, by moving the staff coffee machine to the far side of the electronic counter.
    senses:
      met: to do or give what is needed
      counter: a device that records how many people or things pass
  - text: Nobody falsified anything, and the director was invited to address a conference on our success.
    spokenText: Nobody falsified anything, and the director was invited to a dress a conference on our success.
    senses: { address: to speak to a person or a group }
  - text: It is tempting to write off such episodes as mere cheating, but the malady lies deeper.
    senses:
      episodes: one event or short period in a life
      lies: to be found in a certain place or thing
  - Whatever we really care about, be it learning, health or justice, tends to elude measurement.
  - text: We therefore settle for a proxy, something countable that has hitherto kept it company.
    senses:
      settle: to accept less than you wanted
      company: the fact of being with someone
  - text: Once livelihoods hinge on the proxy, however, the two part ways.
    spokenText: Once lively-hoods hinge on the proxy, however, the two part ways.
    senses:
      part: to leave each other or go in different directions
      ways: a route
  - text: Schools judged on pass rates discover reasons why weaker pupils should not take the examination.
    senses:
      pass: a successful result in an exam
      take: to do the action named by the next noun
      examination: a formal test of what you know
  - text: Surgeons ranked by survival rates acquire an incentive to avoid the very patients who most need them.
    senses: { very: exactly this one and no other }
  - More insidious still is the effect on motive.
  - text: People who once took pride in their work, and are now paid to hit a number, eventually take the hint.
    senses: { hit: to reach a level or number }
  - text: Our finest librarian would spend an entire afternoon helping one bewildered widower with his pension forms.
    senses:
      finest: of very high quality
      spend: to use time doing something or being somewhere
  - text: Statistically speaking, she was indistinguishable from a door, and in due course she learned to be brisk.
    senses: { course: the direction that something takes }
  - text: It does not follow that we should dispense with measurement altogether.
    senses: { dispense: to manage without something }
  - text: The golden age of professional discretion was also a golden age of complacency, in which the incompetent could shelter indefinitely behind the ineffable.
    senses:
      golden: very happy
      age: a period of history
      discretion: the freedom to decide what is best
  - text: Figures have exposed scandals to which distinguished colleagues had long turned a blind eye.
    lemmas: { distinguished: distinguished }
  - text: The distinction worth drawing is between numbers that prompt a question and numbers that deliver a verdict.
    lemmas: { drawing: draw }
    senses: { deliver: to give a speech or a decision formally }
  - An unexpected figure should cause somebody knowledgeable to go and look.
  - text: That is expensive, and it calls for precisely the judgment that targets were supposed to render superfluous.
    spokenText: That is expensive, and it calls for precisely the judgment that targets were suppost to render superfluous.
  - text: But any inspector who had spent ten minutes in our library would have wondered why we all seemed so extraordinarily alert.
    senses: { spent: to use time doing something or being somewhere }
targetPhrases: [in the name of, write off, hinge on, it does not follow, dispense with, turn a blind eye]
speakingPrompt: Describe a time when your performance was measured. Say what was counted, what was missed and how it altered your behavior.
frames:
  - Success hinged on ___, so people ___.
  - Those in charge turned a blind eye to ___.
  - Although ___, it does not follow that ___.
writingPrompt: Should schools dispense with examinations? In one sentence, concede a point and limit it with "it does not follow".
