track: ielts
level: A1
title: All about you
description: First answers on home, work and family
cover: course-ielts-a1
order: 1
lessons: [a-town-with-one-bus, do-you-work-or-study, my-favorite-photo]
