title: If we get a dog
cover: if-we-get-a-dog
free: false
note: For a real possibility in the future, use "if" with the present simple, and "will" in the other half of the sentence. "Unless" means "if not", and "as long as" means "only if".
names: [Isha]
speakers: { Isha: female, Dad: male }
sentences:
  - text: Dad, if we get a dog, I'll never ask for anything again.
    speaker: Isha
  - text: If we get a dog, Isha, you'll look after it for a week.
    speaker: Dad
    spokenText: If we get a dog, Eashah, you'll look after it for a week.
  - text: Then you'll get tired of it, and I'll have to walk it in the rain.
    speaker: Dad
    senses:
      tired: bored with something
      walk: to take a dog out for exercise
  - text: But if you walk it, you'll get some exercise.
    speaker: Isha
    senses: { walk: to take a dog out for exercise }
  - text: The doctor said your back won't improve unless you move more.
    speaker: Isha
    senses: { back: the part of your body behind you }
  - text: You shouldn't listen to my phone calls.
    speaker: Dad
    senses: { calls: a talk on the phone }
  - text: And what will happen if we go on vacation?
    speaker: Dad
  - text: Grandma will take him, as long as he doesn't sleep on her bed.
    speaker: Isha
  - text: I've already asked.
    speaker: Isha
  - text: Him?
    speaker: Dad
  - text: Why are you saying "him"?
    speaker: Dad
  - text: If I tell you, will you promise to calm down first?
    speaker: Isha
    senses: { first: before anything else }
  - text: I'm perfectly calm.
    speaker: Dad
  - text: If I open the garage, will I find a dog?
    speaker: Dad
  - text: He followed me home!
    speaker: Isha
    senses: { home: to or at the place where you live }
  - text: If nobody wants him, he'll have nowhere to go.
    speaker: Isha
  - text: I'll take a look, but he's leaving tomorrow.
    speaker: Dad
    senses: { take: to do the action named by the next noun }
  - text: Oh, he's very small, isn't he?
    speaker: Dad
    spokenText: Oh, he's very small, izent he?
  - text: He'll catch a cold if he stays out here.
    speaker: Dad
    senses:
      catch: to get an illness
      cold: a common illness that makes you cough and sneeze
  - text: Dad, that's your best sweater.
    speaker: Isha
  - text: Quiet, or you'll wake him.
    speaker: Dad
targetPhrases: [look after, get tired of, as long as, calm down, take a look, catch a cold]
speakingPrompt: Think of a change you want to make at home. What will happen if you make it?
frames:
  - If I ___, I will have to look after ___.
  - Everything will be fine as long as ___.
  - If I get tired of ___, I will ___.
writingPrompt: Make someone a promise in one sentence, using "will" and "as long as".
