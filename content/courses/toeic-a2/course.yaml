track: toeic
level: A2
title: Calls and messages
description: Emails, voicemail and meeting rooms
cover: course-toeic-a2
order: 2
lessons: [out-of-the-office, a-question-about-your-cake, one-room-two-meetings]
