track: general
level: C1
title: Finding a voice
description: Speaking for others, and for yourself
cover: course-general-c1
order: 5
lessons: [the-interpreter-aged-nine, in-defense-of-bad-singing, the-night-shift-caller]
