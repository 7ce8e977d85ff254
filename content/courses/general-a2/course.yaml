track: general
level: A2
title: Everyday rhythms
description: Habits, plans and small changes
cover: course-general-a2
order: 2
lessons: [a-slow-morning, the-last-tram-home, a-weekend-by-the-sea]
