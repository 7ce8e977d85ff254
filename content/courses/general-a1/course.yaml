track: general
level: A1
title: People next door
description: Neighbors, family and small surprises
cover: course-general-a1
order: 1
lessons: [the-cat-with-two-names, soup-by-phone, dad-learns-to-swim]
