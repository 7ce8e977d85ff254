track: ielts
level: C1
title: Building an argument
description: Night skies, education and lost languages
cover: course-ielts-c1
order: 5
lessons: [who-turned-off-the-stars, the-case-for-useless-degrees, the-last-two-speakers]
