track: toeic
level: B1
title: Keeping people happy
description: Delays, complaints and a job interview
cover: course-toeic-b1
order: 3
lessons: [a-delay-at-gate-nine, two-left-boots, no-experience-necessary]
