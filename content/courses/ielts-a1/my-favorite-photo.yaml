title: My favorite photo
cover: my-favorite-photo
free: false
sentences:
  - My favorite photo is not a good photo.
  - It shows my family at the beach.
  - On the left, my brother is crying.
  - On the right, my father is running after his hat.
  - text: I am in the middle, and my eyes are closed.
    lemmas: { closed: closed }
    senses: { closed: not open }
  - And where is my mother?
  - text: She always takes the photos, so she is never in them.
    senses: { takes: to do the action named by the next noun }
  - text: But look at the top of this picture.
    senses: { top: the highest part of something }
  - Can you see that big pink thing in front of the sun?
  - That is her finger.
  - I love this photo because we are all in it.
targetPhrases: [on the left, on the right, in the middle, in front of]
speakingPrompt: Describe a photo you like. Say who is in it, where they are and why you like it.
frames:
  - On the left, you can see ___.
  - In the middle, there is ___.
  - We are in front of ___.
writingPrompt: Write one sentence about a photo. Use "on the left" or "on the right".
