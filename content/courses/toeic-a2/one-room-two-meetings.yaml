title: One room, two meetings
cover: one-room-two-meetings
free: false
names: [Jonas, Aisha]
speakers: { Aisha: female, Jonas: male }
sentences:
  - text: Sorry, but I think you're in my room.
    speaker: Aisha
  - text: I booked it for two o'clock.
    speaker: Aisha
  - text: That's strange, because I booked it too.
    speaker: Jonas
  - text: Could you use the one upstairs?
    speaker: Jonas
  - text: I'm afraid not.
    speaker: Aisha
    senses: { afraid: sorry }
  - text: I'm waiting for someone from our other office, and he's very difficult.
    speaker: Aisha
    senses: { difficult: hard to please or work with }
  - text: He sends me ten emails a day.
    speaker: Aisha
    spokenText: He sends me ten e-mails a day.
  - text: I know how you feel.
    speaker: Jonas
  - text: I have an appointment with a woman who never answers mine.
    speaker: Jonas
  - text: How rude!
    speaker: Aisha
  - text: Can you put off your meeting until three?
    speaker: Aisha
  - text: No, our project is already behind schedule.
    speaker: Jonas
  - text: We have to go over the plans for the new website.
    speaker: Jonas
  - text: The new website?
    speaker: Aisha
  - text: Wait, are you Jonas?
    speaker: Aisha
  - text: Yes.
    speaker: Jonas
  - text: Are you Aisha?
    speaker: Jonas
    spokenText: Are you Eye-eashah?
  - text: It's nice to meet you in person.
    speaker: Aisha
  - text: I was just going to answer your emails.
    speaker: Aisha
    spokenText: I was just going to answer your e-mails.
targetPhrases: [I'm afraid not, have an appointment, put off, behind schedule, go over, in person]
speakingPrompt: Do you like to talk to people by email, by phone or in person? Why?
frames:
  - It is better to meet in person when ___.
  - This week I have an appointment with ___.
  - I sometimes put off ___.
writingPrompt: Write one sentence to ask someone to go over something with you.
