track: ielts
level: B2
title: Both sides of the question
description: Tourism, zoos and things that break
cover: course-ielts-b2
order: 4
lessons: [too-many-visitors, do-we-still-need-zoos, the-right-to-repair]
