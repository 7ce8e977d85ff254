track: ielts
level: A2
title: People, things and events
description: Short talks from a cue card
cover: course-ielts-a2
order: 2
lessons: [the-teacher-who-was-wrong, a-bicycle-in-twelve-parts, the-wettest-day-of-the-year]
