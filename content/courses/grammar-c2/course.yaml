track: grammar
level: C2
title: The finer points
description: Subjunctives, ellipsis and concession
cover: course-grammar-c2
order: 6
lessons: [the-pigeon-society-regrets, i-thought-you-might, try-as-he-might]
